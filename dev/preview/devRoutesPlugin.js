import { text as readText } from 'node:stream/consumers';
import { printPdf } from '../services/chromium';

/** A Vite plugin with the routes that need Node: the mailbox's messages and the PDF printer. */
export function createDevRoutesPlugin(mailbox) {
  function addRoutes({ middlewares }) {
    middlewares.use('/dev/messages', (request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(mailbox.messages));
    });
    middlewares.use('/dev/pdf', (request, response, next) => {
      readText(request)
        .then(printPdf)
        .then((pdf) => response.setHeader('Content-Type', 'application/pdf').end(pdf), next);
    });
  }

  return { name: 'dev-routes', configureServer: addRoutes, configurePreviewServer: addRoutes };
}
