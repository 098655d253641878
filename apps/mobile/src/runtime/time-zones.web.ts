// A browser knows every time zone by itself.
export {};
