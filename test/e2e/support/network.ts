/** Fails every call of `callableName` before it reaches the server. */
export async function dropRequests(page, callableName) {
  await page.route(`**/${callableName}`, route => route.abort());
}

/** Lets every call of `callableName` take effect, then loses its response. */
export async function dropResponses(page, callableName) {
  await page.route(`**/${callableName}`, async route => {
    await route.fetch();
    await route.abort();
  });
}
