export const ENDPOINTS = {
  // A build without a backend address runs every free feature and skips the remote steps.
  apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
  breachApiUrl: 'https://api.pwnedpasswords.com',
};
