/** The public identity of a user. Image URLs are relative to the server. */
export type Person = {
  userId: string;
  displayName: string;
  avatarUrl: string;
  frameUrl: string | null;
};

export type Gif = { id: string; name: string; imageUrl: string; stillUrl: string };

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export type Created = { id: string };

export type ErrorBody = { code: string; message: string };
