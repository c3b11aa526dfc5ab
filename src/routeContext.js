// In its own module because only Metro implements require.context; tests replace this module.
export const routeContext = require.context('../app');
