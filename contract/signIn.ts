import * as z from 'zod';

const urlSafeField = z.string().regex(/^[\w.~-]{32,128}$/, 'Expected 32–128 URL-safe characters.');

export const signInStartQuerySchema = z.object({
  challenge: urlSafeField,
  state: urlSafeField,
  platform: z.enum(['web', 'native']),
});

export const signInCallbackQuerySchema = z.object({
  state: z.string().max(200),
  code: z.string().max(2000).optional(),
  error: z.string().max(200).optional(),
});

export const codeExchangeSchema = z.object({
  code: z.string().min(1).max(2000),
  verifier: urlSafeField,
});

export const idTokenSchema = z.object({ idToken: z.string().min(1).max(8000) });

export type SignInStartQuery = z.output<typeof signInStartQuerySchema>;
export type SignInCallbackQuery = z.output<typeof signInCallbackQuerySchema>;

export type SignInRoutes = {
  'GET /auth/google/start': { public: true; query: typeof signInStartQuerySchema };
  'GET /auth/google/callback': { public: true; query: typeof signInCallbackQuerySchema };
  'POST /auth/google/exchange': {
    public: true;
    body: typeof codeExchangeSchema;
    response: { idToken: string };
  };
  'POST /auth/google': { public: true; body: typeof idTokenSchema; response: { token: string } };
  'POST /auth/sign-out': object;
};
