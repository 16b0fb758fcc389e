/** The package ships no types. These are the options that the build uses. */
declare module 'subset-font' {
  type Options = { preserveNameIds?: number[]; keepFeatures?: string[]; noHinting?: boolean };

  export default function subsetFont(font: Buffer, text: string, options?: Options): Promise<Buffer>;
}
