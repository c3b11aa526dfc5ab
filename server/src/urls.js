export function hasProtocol(url, protocols) {
  return protocols.includes(URL.parse(url)?.protocol);
}

export function isHttpUrl(url) {
  return hasProtocol(url, ['http:', 'https:']);
}
