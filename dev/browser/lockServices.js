export const lockServices = {};
