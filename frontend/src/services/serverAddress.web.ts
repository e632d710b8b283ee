export const serverAddress: string | null = window.location.origin;
