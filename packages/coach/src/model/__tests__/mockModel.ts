import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * An OpenAI-compatible server on loopback. Each request plays the next script: a list of text to
 * stream, `{tool, args}`, and the misbehaviours 'STALL', 'HANG UP', 'END EARLY' and 'FAIL'.
 */
export async function startMockModel() {
  const scripts = [];
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      ...(await json(request)),
      headers: request.headers,
      closed: once(response, 'close'),
    });
    const script = scripts.shift() ?? ['FAIL'];
    if (script[0] === 'FAIL') return response.writeHead(500).end('{}');
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    const emit = (delta, finish_reason = null) =>
      new Promise(sent =>
        response.write(
          `data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason }] })}\n\n`,
          sent
        )
      );
    for (const step of script) {
      if (step === 'STALL') return;
      if (step === 'HANG UP') return response.destroy();
      if (step === 'END EARLY') return response.end();
      if (step.tool)
        await emit({
          tool_calls: [
            {
              index: 0,
              id: 'call',
              function: { name: step.tool, arguments: JSON.stringify(step.args) },
            },
          ],
        });
      else for (const content of step.match(/.{1,3}/gs)) await emit({ content });
    }
    await emit({}, script.at(-1)?.tool ? 'tool_calls' : 'stop');
    response.end('data: [DONE]\n\n');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    settings: {
      url: `http://127.0.0.1:${server.address().port}/v1`,
      name: 'mock',
      apiKey: null,
      timeoutMs: 20_000,
    },
    play: (...script) => scripts.push(script),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
