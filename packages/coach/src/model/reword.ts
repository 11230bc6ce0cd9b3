import OpenAI from 'openai';
import type {
  ChatCompletionMessageFunctionToolCall,
  ChatCompletionMessageParam,
} from 'openai/resources/chat/completions';

import { describeMember } from '../context';
import type { CoachReply, CoachRequest } from '../types';
import { FactCheck } from './check';
import { buildPrompt } from './prompt';
import { runTool, TOOLS } from './tools';

export interface ModelSettings {
  /** The base of an OpenAI-compatible API, such as `http://127.0.0.1:11434/v1`. */
  url: string;
  name: string;
  apiKey: string | null;
  /** The longest wait for the next checked sentence. */
  timeoutMs: number;
}

interface Listener {
  signal: AbortSignal;
  /** The reason is one fixed word, fit for a log. */
  onFallback?: (reason: string) => void;
}

export interface LanguageModel {
  /** Checked sentences; after the first fault, the draft in full. It never throws, and ends at once when aborted. */
  reword: (request: CoachRequest, draft: CoachReply, listener: Listener) => AsyncGenerator<string>;
}

const MAX_TOOL_ROUNDS = 3;
const MAX_TOKENS = 700;
const MAX_CHARACTERS = 6000;
/** A full stop ends a sentence only once a space follows, or "3." would pass before ".4" arrived. */
const SENTENCE_END = /(?<=[.!?]\s|\n)(?<!^\d\. )/;

class Rejected extends Error {}

async function* streamSentences(
  client: OpenAI,
  model: string,
  messages: ChatCompletionMessageParam[],
  callTool: (name: string, json: string) => string,
  signal: AbortSignal
): AsyncGenerator<string> {
  for (let round = 0; round <= MAX_TOOL_ROUNDS; round += 1) {
    const stream = await client.chat.completions.create(
      { model, messages, tools: TOOLS, stream: true, temperature: 0.2, max_tokens: MAX_TOKENS },
      { signal }
    );
    const calls = new Map<number, ChatCompletionMessageFunctionToolCall>();
    let pending = '';
    let finish: string | null = null;
    for await (const {
      choices: [choice],
    } of stream) {
      finish = choice?.finish_reason ?? finish;
      for (const part of choice?.delta.tool_calls ?? []) {
        const call = calls.get(part.index) ?? {
          id: part.id ?? '',
          type: 'function',
          function: { name: part.function?.name ?? '', arguments: '' },
        };
        call.function.arguments += part.function?.arguments ?? '';
        calls.set(part.index, call);
      }
      const sentences = (pending + (choice?.delta.content ?? '')).split(SENTENCE_END);
      pending = sentences.pop() ?? '';
      if (pending.length > MAX_CHARACTERS) throw new Rejected('length');
      yield* sentences;
    }
    // The client ends an aborted or cut stream without throwing.
    if (finish !== 'stop' && finish !== 'tool_calls') throw new Rejected('cut off');
    if (calls.size === 0) {
      yield pending;
      return;
    }
    messages.push({ role: 'assistant', tool_calls: [...calls.values()] });
    for (const { id, function: called } of calls.values())
      messages.push({
        role: 'tool',
        tool_call_id: id,
        content: callTool(called.name, called.arguments),
      });
  }
  throw new Rejected('tools');
}

export function connectModel({ url, name, apiKey, timeoutMs }: ModelSettings): LanguageModel {
  // Every option is given, so that no OPENAI_* variable can send a key to this server or log a prompt.
  const client = new OpenAI({
    baseURL: url,
    apiKey: apiKey ?? 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
    fetchOptions: { redirect: 'error' },
  });

  async function* reword(
    request: CoachRequest,
    draft: CoachReply,
    { signal, onFallback }: Listener
  ): AsyncGenerator<string> {
    const facts = describeMember(request.member);
    const check = new FactCheck(request.member);
    check.learn(`${facts}\n${draft.text}`);
    const callTool = (tool: string, json: string): string => {
      const result = runTool(request.member, tool, json);
      check.learn(result);
      return result;
    };

    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), timeoutMs);
    let said = '';
    try {
      for await (const raw of streamSentences(
        client,
        name,
        buildPrompt(request, facts, draft.text),
        callTool,
        AbortSignal.any([signal, patience.signal])
      )) {
        const sentence = raw.replace(/^\s*(?:[-*]|\d\.) /, '• ').replace(/[*`#]/g, '');
        const fault = said.length > MAX_CHARACTERS ? 'length' : check.findFault(sentence);
        if (signal.aborted) return;
        if (fault) throw new Rejected(fault);
        if (sentence.trim()) timer.refresh();
        else if (!said) continue;
        said += sentence;
        yield sentence;
      }
      if (!said) throw new Rejected('empty');
    } catch (error) {
      if (signal.aborted) return;
      onFallback?.(
        patience.signal.aborted ? 'time-out' : error instanceof Rejected ? error.message : 'error'
      );
      yield said ? `\n\n${draft.text}` : draft.text;
    } finally {
      clearTimeout(timer);
      patience.abort();
    }
  }
  return { reword };
}
