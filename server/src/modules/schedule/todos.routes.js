import { z } from 'zod';
import { flag, id, idParams, pageQuery, pageSchema } from '#rules/common/fields.js';
import {
  MOST_MERGED,
  newTodoSchema,
  todoChangesSchema,
  todoSchema,
  todoStateSchema,
} from '#rules/schedule/todos.js';
import {
  addTodo,
  changeStoredTodo,
  listTodos,
  mergeStoredTodos,
  readTodo,
  todosForDevice,
} from './todos/todos.js';

const tags = ['schedule'];
const params = idParams;
const response = { 200: todoSchema };
const states = z.array(todoStateSchema);

export default async function todoRoutes(api) {
  api.get(
    '/todos',
    {
      schema: {
        tags,
        summary: 'List my to-dos, newest first',
        querystring: pageQuery.extend({ done: flag.optional() }),
        response: { 200: pageSchema(todoSchema) },
      },
    },
    ({ ctx, query }) => listTodos(ctx, query),
  );

  api.post(
    '/todos',
    { schema: { tags, summary: 'Add a to-do', body: newTodoSchema, response } },
    ({ ctx, body }) => addTodo(ctx, body),
  );

  api.get('/todos/:id', { schema: { tags, summary: 'Read a to-do', params, response } }, (request) =>
    readTodo(request.ctx, request.params.id),
  );

  api.patch(
    '/todos/:id',
    {
      schema: {
        tags,
        summary: 'Change the given fields of a to-do',
        params,
        body: todoChangesSchema,
        response,
      },
    },
    async ({ ctx, params: todo, body }) => {
      await changeStoredTodo(ctx, todo.id, body);
      return readTodo(ctx, todo.id);
    },
  );

  api.delete(
    '/todos/:id',
    { schema: { tags, summary: 'Delete a to-do', params, response: { 200: idParams } } },
    async ({ ctx, params: todo }) => {
      await changeStoredTodo(ctx, todo.id, { deleted: true });
      return todo;
    },
  );

  api.get(
    '/todos/sync',
    {
      schema: {
        tags,
        summary: 'Get the to-dos that a device keeps, with their stamps',
        response: { 200: z.object({ epoch: id, items: states }) },
      },
    },
    ({ ctx }) => todosForDevice(ctx),
  );

  api.post(
    '/todos/sync',
    {
      schema: {
        tags,
        summary: "Merge a device's to-dos, field by field",
        body: z.object({ items: states.min(1).max(MOST_MERGED) }),
        response: { 200: z.object({ items: states }) },
      },
    },
    async ({ ctx, body }) => ({ items: await mergeStoredTodos(ctx, body.items) }),
  );
}
