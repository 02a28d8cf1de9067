const { execFileSync } = require('node:child_process');
const { text: readText } = require('node:stream/consumers');

const PRINT_PATH = '/print-pdf';
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MAX_BODY_BYTE_COUNT = 32_000_000;
const POINTS_PER_INCH = 72;

/** Metro also listens on the LAN, and any open web page can post to localhost. */
function isPreviewRequest({ socket, headers }) {
  const hostname = headers.host?.replace(/:\d+$/, '');
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress) &&
    LOOPBACK_HOSTNAMES.includes(hostname) &&
    headers.origin === `http://${headers.host}`
  );
}

async function printHtml(html, width, height) {
  const { chromium } = require('@playwright/test');
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${width / POINTS_PER_INCH}in`,
      height: `${height / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}

async function handlePrintRequest(request, response, parameters) {
  if (!isPreviewRequest(request)) {
    return response.writeHead(403).end('Expected a request from the preview on localhost');
  }
  if (!(Number(request.headers['content-length']) <= MAX_BODY_BYTE_COUNT)) {
    return response.writeHead(413).end(`Expected a Content-Length up to ${MAX_BODY_BYTE_COUNT}`);
  }
  const html = await readText(request);
  const pdf = await printHtml(
    html,
    Number(parameters.get('width')),
    Number(parameters.get('height')),
  );
  return response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}

/** Answers POST /print-pdf?width=612&height=792, whose body is HTML, with a PDF from Chromium. */
function addPrintMiddleware(metroMiddleware) {
  return (request, response, next) => {
    const [pathname, query] = request.url.split('?');
    if (request.method !== 'POST' || pathname !== PRINT_PATH) {
      return metroMiddleware(request, response, next);
    }
    handlePrintRequest(request, response, new URLSearchParams(query)).catch((error) => {
      console.error('Printing failed. Put chromium on PATH or set CHROMIUM_PATH.', error);
      response.writeHead(500).end(String(error));
    });
  };
}

module.exports = { addPrintMiddleware };
