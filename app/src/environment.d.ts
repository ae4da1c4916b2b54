declare module '*.png' {
  const asset: number;
  export default asset;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    APP_VARIANT?: string;
    APP_ID?: string;
    WEB_BASE_URL?: string;
  }
}

/** On the web, a font's address. */
declare module '*.woff2' {
  const url: string;
  export default url;
}
