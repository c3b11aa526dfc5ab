// Cryptocurrency exchanges and wallets.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const CRYPTO_BRANDS = `
Binance | binance | Binance | binance.com binance.us binance.org binance.info
Coinbase | coinbase | Coinbase | coinbase.com
Ledger | ledger? ledgerlive | Ledger?, Ledger Live | ledger.com ledger.fr ledgerwallet.com
MetaMask | metamask | MetaMask | metamask.io
Trezor | trezor | Trezor | trezor.io
`;
