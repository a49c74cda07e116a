import http from "node:http";
import https from "node:https";

// The container's health check. Exits with 0 if the server in the same container answers /health with 200.

const client = process.env.TLS_CERT_FILE ? https : http;
const options: https.RequestOptions = {
  host: "127.0.0.1",
  port: process.env.PORT,
  path: "/health",
  // The certificate names the public host, not loopback.
  rejectUnauthorized: false,
};

client
  .get(options, (response) => process.exit(response.statusCode === 200 ? 0 : 1))
  .on("error", () => process.exit(1));
