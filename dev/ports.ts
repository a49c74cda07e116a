import { once } from "node:events";
import { createServer } from "node:net";
import { z } from "zod";

const portSchema = z.coerce.number().int().min(1).max(65_535);
const devPortsSchema = z.object({
  APP_PORT: portSchema.default(8081),
  API_PORT: portSchema.default(4000),
  MAILBOX_PORT: portSchema.default(1080),
  SMTP_PORT: portSchema.default(1025),
});
export type DevPorts = z.infer<typeof devPortsSchema>;

async function checkPortAvailable(variableName: string, port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Port ${port} is not available (${error.code}). Set ${variableName} to another port.`);
  });
  await once(server.close(), "close");
}

/** Reads the ports from `environment`. Rejects if one is invalid or in use. */
export async function loadDevPorts(environment: NodeJS.Dict<string>): Promise<DevPorts> {
  const { data: ports, error } = devPortsSchema.safeParse(environment);
  if (error) throw new Error(z.prettifyError(error));
  for (const [variableName, port] of Object.entries(ports)) await checkPortAvailable(variableName, port);
  return ports;
}
