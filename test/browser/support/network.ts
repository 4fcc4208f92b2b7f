const isRead = (url) => new URL(url).pathname.startsWith('/v1/projects/');
const isAway = (url) => url.hostname !== '127.0.0.1';

/** The documents that a request names, or for a query its collection and limit. */
function readsOf(request) {
  const { documents, structuredQuery: query } = JSON.parse(request.postData());
  if (documents) return documents.map((name) => name.split('/documents/')[1]);
  return [`${query.from[0].collectionId}, limit ${query.limit}`];
}

/** Watches a browser's traffic and errors, and can break its way to Firestore. The app's own files always load. */
export async function watchNetwork(context) {
  const requests = [];
  const faults = [];
  let answer = (route) => route.fallback();
  let readsMayFail = false;

  context.on('request', (request) => requests.push(request));
  context.on('weberror', (event) => faults.push(event.error().stack));
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const isFailedRead =
      message.text().startsWith('Failed to load resource') && isRead(message.location().url);
    if (!(isFailedRead && readsMayFail)) faults.push(`${message.text()} (${message.location().url})`);
  });
  await context.route(isRead, (route) => answer(route));
  await context.route(isAway, (route) => {
    faults.push(`A request left for ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isAway, (socket) => faults.push(`A socket left for ${socket.url()}`));

  const network = {
    requests,
    faults,
    reads: () => requests.filter((request) => isRead(request.url())).flatMap(readsOf),
    expectFailedReads: () => void (readsMayFail = true),
    goOffline() {
      network.expectFailedReads();
      answer = (route) => route.abort('internetdisconnected');
    },
    /** Requests are accepted and never answered. */
    hang: () => void (answer = () => undefined),
    restore: () => void (answer = (route) => route.fallback()),
  };
  return network;
}
