// The browser builds that viewer-assets.ts serves beside this directory.
declare module '*/pdf.min.mjs' {
  export * from 'pdfjs-dist';
}
declare module '*/purify.es.mjs' {
  export { default } from 'dompurify';
}
declare const fflate: typeof import('fflate');
declare const mammoth: typeof import('mammoth');
declare function importScripts(...urls: string[]): void;

interface Window {
  ReactNativeWebView?: { postMessage(message: string): void };
}
