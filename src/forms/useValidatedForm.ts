import { useEffect } from 'react';
import { useForm, type DefaultValues, type Resolver, type UseFormReturn } from 'react-hook-form';

import { WORDING } from '../../contract/wording';
import { showToast } from '../stores/noticeStore';
import type { FORM_RESOLVERS } from './formResolvers';

type Resolvers = typeof FORM_RESOLVERS;
type FormName = keyof Resolvers;
type FormTypes<Name extends FormName> =
  Resolvers[Name] extends Resolver<infer Input, unknown, infer Output>
    ? { input: Input; output: Output }
    : never;
type Input<Name extends FormName> = FormTypes<Name>['input'];
type Output<Name extends FormName> = FormTypes<Name>['output'];

/** zod would be a sixth of the web bundle, so a browser fetches it when the first form opens. */
function loadResolvers(): Promise<Resolvers | null> {
  return import('./formResolvers').then(
    ({ FORM_RESOLVERS: resolvers }) => resolvers,
    () => null,
  );
}

/** A react-hook-form form, validated by one of the contract's schemas. */
export function useValidatedForm<Name extends FormName>(
  name: Name,
  defaultValues: DefaultValues<Input<Name>>,
): UseFormReturn<Input<Name>, unknown, Output<Name>> {
  useEffect(() => void loadResolvers(), []);

  const resolver: Resolver = async (...args) => {
    const resolvers = await loadResolvers();
    if (resolvers) return (resolvers[name] as unknown as Resolver)(...args);

    showToast({ tone: 'danger', message: WORDING.saveFailed });
    return { values: {}, errors: { resolver: { type: 'unavailable' } } };
  };
  return useForm({
    defaultValues,
    resolver: resolver as unknown as Resolver<Input<Name>, unknown, Output<Name>>,
  });
}
