declare module 'convert-layout/ru' {
  const layout: Record<'fromEn' | 'toEn', (text: string) => string>;
  export default layout;
}
