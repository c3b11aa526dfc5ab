// Cryptocurrency exchanges and wallets.
// Columns: name | host words | message names | domains. See ../table.js for the syntax.
export const CRYPTO_BRANDS = `
Atomic Wallet | atomicwallet | Atomic Wallet | atomicwallet.io
Binance | binance | Binance | binance.com binance.us binance.org binance.info
Bitfinex | bitfinex | Bitfinex | bitfinex.com
bitFlyer | bitflyer | bitFlyer | bitflyer.com bitflyer.jp
Bitget | bitget | Bitget | bitget.com
BitMart | bitmart | BitMart | bitmart.com
Bitpanda | bitpanda | Bitpanda | bitpanda.com
Bitstamp | bitstamp | Bitstamp | bitstamp.net
Bitvavo | bitvavo | Bitvavo | bitvavo.com
Blockchain.com | blockchain? | Blockchain.com | blockchain.com blockchain.info
Bybit | bybit | Bybit | bybit.com bybit.eu
Coinbase | coinbase | Coinbase | coinbase.com
CoinSpot | coinspot | CoinSpot | coinspot.com.au
Crypto.com | cryptocom | Crypto.com | crypto.com
Exodus | exodus? exoduswallet | Exodus Wallet | exodus.com exodus.io
Gemini | gemini? | Gemini Exchange | gemini.com
imToken | imtoken | imToken | token.im
Kraken | kraken? | Kraken? | kraken.com
KuCoin | kucoin | KuCoin | kucoin.com
Ledger | ledger? ledgerlive | Ledger?, Ledger Live | ledger.com ledger.fr ledgerwallet.com
Luno | luno? | Luno | luno.com
MetaMask | metamask | MetaMask | metamask.io
MoonPay | moonpay | MoonPay | moonpay.com
Ndax | ndax | Ndax | ndax.io
OKX | okx? | OKX | okx.com
OpenSea | opensea | OpenSea | opensea.io
PancakeSwap | pancakeswap | PancakeSwap | pancakeswap.finance
Phantom | phantom? phantomwallet | Phantom Wallet | phantom.com phantom.app
SafePal | safepal | SafePal | safepal.com
Shakepay | shakepay | Shakepay | shakepay.com
TokenPocket | tokenpocket | TokenPocket | tokenpocket.pro
Trezor | trezor | Trezor | trezor.io
Trust Wallet | trustwallet | Trust Wallet, TrustWallet | trustwallet.com
Uniswap | uniswap | Uniswap | uniswap.org
Uphold | uphold? | Uphold? | uphold.com
WalletConnect | walletconnect | WalletConnect | walletconnect.com walletconnect.org
  walletconnect.network
`;
