export const MAX_URL_LENGTH = 8192;
export const MAX_MESSAGE_LENGTH = 2000;
