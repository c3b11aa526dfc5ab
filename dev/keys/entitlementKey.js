// ES256 test key pair. The private key is public, so no deployed server may trust this pair.

export const ENTITLEMENT_PRIVATE_JWK = {
  kty: 'EC',
  crv: 'P-256',
  x: '_b7Ud5I9fCER0BBSiCUVxPLC1jBl6zsSrHmrgZtmQL0',
  y: 'OKPM7_UWpdoa-HXKB--M7nj44_RxbgH3ujtJquuzU1Y',
  d: 'oM_DOOvxJTbOuwuyfEK76EsE0FMttp6oJzO8SSTsbH4',
};

export const ENTITLEMENT_PUBLIC_PEM = `-----BEGIN PUBLIC KEY-----
MFkwEwYHKoZIzj0CAQYIKoZIzj0DAQcDQgAE/b7Ud5I9fCER0BBSiCUVxPLC1jBl
6zsSrHmrgZtmQL04o8zv9Ral2hr4dcoH74zuePjj9HFuAfe6O0mq67NTVg==
-----END PUBLIC KEY-----`;
