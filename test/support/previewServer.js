import express from 'express';
import { request as sendRequest } from 'node:http';

import { startBackendStub } from '../../dev/servers/backendStub.js';
import { startBreachRangeStub } from '../../dev/servers/breachRangeStub.js';
import { startHttpServer } from '../../dev/servers/startHttpServer.js';
import { API_PATH, BREACH_API_PATH, WEB_EXPORT_DIRECTORY } from './webExport.js';

function createProxy(targetUrl) {
  return (request, response) => {
    const options = { method: request.method, headers: request.headers };
    const upstreamRequest = sendRequest(targetUrl + request.url, options, (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
    upstreamRequest.on('error', () => response.destroy());
    request.pipe(upstreamRequest);
  };
}

/** Serves a web export with its two APIs on one origin, so the export needs no fixed port. */
export async function startPreview({
  directory = WEB_EXPORT_DIRECTORY,
  startBackend = startBackendStub,
} = {}) {
  const backend = await startBackend();
  const breachRange = await startBreachRangeStub();

  const app = express();
  app.use(API_PATH, createProxy(backend.url));
  app.use(BREACH_API_PATH, createProxy(breachRange.url));
  app.use(express.static(directory));
  app.use((request, response) => response.sendFile('index.html', { root: directory }));
  const server = await startHttpServer(app);

  return {
    url: server.url,
    close: () => Promise.all([server.close(), backend.close(), breachRange.close()]),
  };
}
