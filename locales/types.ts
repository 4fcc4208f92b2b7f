export type Language = 'ko' | 'en';

/** The same keys as the Korean source; a missing or extra one fails to compile. */
export type Translation<Source> = Record<keyof Source, string>;

type NameOf<Slot> = Slot extends `${infer Name}|${string}` ? Name : Slot;

/** The names in a message's `{braces}`. */
export type Placeholders<Text> = Text extends `${string}{${infer Slot}}${infer Rest}`
  ? NameOf<Slot> | Placeholders<Rest>
  : never;
