// The package ships these types, but its `exports` field hides them from TypeScript.
declare module 'windows-1252' {
  export function encode(text: string): Uint16Array;
  export function decode(bytes: Uint8Array): string;
}
