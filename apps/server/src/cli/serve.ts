import { startServer } from '../server';

export async function serve(): Promise<void> {
  // Heard from the start, and to the end, so that no signal cuts the database off halfway.
  const stopped = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const server = await startServer().catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error('That port is in use. Set PORT to another.')
      : error;
  });
  process.stdout.write(`Vena is ready at ${server.url}\n`);
  await stopped;
  await server.close();
}
