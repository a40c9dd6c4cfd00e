/** The server that served the page: it allows no other origin. */
export const serverAddress = (): string => window.location.origin;
