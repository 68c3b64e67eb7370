const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { handlePdfRequest } = tsx.require(
  '../scripts/preview/pdfMiddleware.ts',
  __filename,
);

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware =
  metroMiddleware => (request, response, next) =>
    handlePdfRequest(request, response, () =>
      metroMiddleware(request, response, next),
    );

module.exports = config;
