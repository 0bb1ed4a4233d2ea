import { readFile } from 'node:fs/promises';
import { ERRORS } from '@genchi/domain/errors';
import { MINUTE } from '@genchi/domain/time';
import { format } from 'prettier';
import { listRoutes, SOCKET_EVENTS } from '../routeTable.js';
import { describeSchema } from './describeSchema.js';
import { OBJECT_SHAPES, SHAPES } from './shapes.js';

export const API_PAGE = new URL('../../docs/api.md', import.meta.url);

const MARK = '<!-- `npm run docs:api` writes the rest of this page. -->';

const code = text => `\`${text}\``;
const input = schema =>
  code(describeSchema(schema, { shapes: SHAPES, isInput: true }));
const output = (schema, shapes = SHAPES) =>
  code(describeSchema(schema, { shapes }));

const table = (heads, rows) =>
  [heads, heads.map(() => '-'), ...rows]
    .map(
      cells =>
        `| ${cells.map(cell => String(cell).replaceAll('|', '\\|')).join(' | ')} |`,
    )
    .join('\n');

const describeRoute = ({ method, url, access, rateLimit, schema }) => {
  const replies = Object.entries(schema.response ?? {}).map(
    ([status, reply]) =>
      reply.type === 'null' ? status : `${status} ${output(reply)}`,
  );
  const facts = [
    `Access: ${access}${rateLimit ? `, ${rateLimit.max} times in ${rateLimit.windowMs / MINUTE} min` : ''}`,
    schema.headers && 'Takes `Idempotency-Key`',
    schema.querystring && `Query: ${input(schema.querystring)}`,
    schema.body && `Body: ${input(schema.body)}`,
    replies.length > 0 && `Reply: ${replies.join(', or ')}`,
  ];
  return [
    `### ${code(`${method} ${url}`)}`,
    `${schema.summary}.`,
    facts
      .filter(Boolean)
      .map(fact => `- ${fact}`)
      .join('\n'),
  ];
};

const describeShape = name => {
  const { [name]: schema, ...others } = SHAPES;
  return `- **${name}** ${output(schema, others)}`;
};

/** docs/api.md as it should read: its opening as written, and the rest from the server's own schemas. */
export const apiReference = async () => {
  const [opening] = (await readFile(API_PAGE, 'utf8')).split(MARK);
  const routes = await listRoutes();
  const isForOperators = route => route.access === 'operator';
  const blocks = [
    opening + MARK,
    '## Shapes',
    Object.keys(OBJECT_SHAPES).map(describeShape).join('\n'),
    '## Routes',
    ...routes.filter(route => !isForOperators(route)).flatMap(describeRoute),
    '## Operator routes',
    ...routes.filter(isForOperators).flatMap(describeRoute),
    '## Socket events from the client',
    table(
      ['Event', 'Payload', 'Does'],
      Object.entries(SOCKET_EVENTS).map(([name, { schema, summary }]) => [
        code(name),
        input(schema),
        summary,
      ]),
    ),
    '## Error codes',
    table(
      ['Code', 'Status', 'Message'],
      Object.entries(ERRORS)
        .filter(([, { status }]) => status)
        .map(([name, { status, en }]) => [code(name), status, en]),
    ),
  ];
  return format(blocks.join('\n\n'), { parser: 'markdown' });
};
