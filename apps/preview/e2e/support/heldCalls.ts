/**
 * From the next load of the page, the app's calls to the preview pass through `delay`. It is given
 * each as text, and may return a promise for the call to wait on.
 */
export function holdCalls(page, delay) {
  return page.routeWebSocket(/\/device\/calls/, (socket) => {
    const preview = socket.connectToServer();
    socket.onMessage(async (call) => {
      await delay(String(call));
      preview.send(call);
    });
  });
}
