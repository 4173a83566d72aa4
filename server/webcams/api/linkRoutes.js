// A shared link, /camera/ID, opens the phone app where one is installed and vouched for, and otherwise the web app.
const ANDROID_PACKAGE = "app.mapexplorer";

export default async function linkRoutes(app) {
  const { iosAppId, androidCertificate } = app.config;

  app.get("/camera/:id", (request, reply) => reply.redirect(`/?camera=${encodeURIComponent(request.params.id)}`));

  if (iosAppId) {
    const details = [{ appIDs: [iosAppId], components: [{ "/": "/camera/*" }] }];
    app.get("/.well-known/apple-app-site-association", async () => ({ applinks: { details } }));
  }
  if (androidCertificate) {
    const target = {
      namespace: "android_app",
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: androidCertificate.split(","),
    };
    app.get("/.well-known/assetlinks.json", async () => [
      { relation: ["delegate_permission/common.handle_all_urls"], target },
    ]);
  }
}
