// A browser's own elements take the same props, and cost a recycled row less.
export const Path = 'path';
export const Polyline = 'polyline';
