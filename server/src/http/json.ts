import { Refusal } from '@hqms/domain/errors';
import { LIMITS } from '@hqms/domain/records';
import type { FastifyInstance } from 'fastify';

/** Looks at the text, because parsing millions of brackets or values would itself take the time and memory. */
function excessIn(json: string): Refusal | undefined {
  let [depth, values, inString] = [0, 1, false];
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (inString && character === '\\') index += 1;
    else if (character === '"') inString = !inString;
    else if (inString) continue;
    else if (character === '}' || character === ']') depth -= 1;
    else if ((character === '{' || character === '[') && (depth += 1) > LIMITS.jsonDepth)
      return new Refusal('tooDeep', { params: { max: LIMITS.jsonDepth } });
    else if (
      (character === ',' || character === '{' || character === '[') &&
      (values += 1) > LIMITS.jsonValues
    )
      return new Refusal('tooLarge', { params: { limit: `${LIMITS.jsonValues} values` } });
  }
  return undefined;
}

export function acceptJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    const excess = excessIn(text);
    if (excess) done(excess);
    else if (text === '') done(null, undefined);
    else void parse(request, text, done);
  });
}
