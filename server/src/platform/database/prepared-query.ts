import type { CompiledQuery } from 'kysely';

import type { Database } from './connection';

class ParameterReference {
  constructor(readonly name: string) {}
}

/**
 * Builds and compiles a query once, then binds `parameters` on each call. On a frequent read, Kysely's
 * builder costs as much CPU time as the round trip. `buildQuery` returns a query builder or an `sql` template,
 * and may only pass a parameter on as a value.
 */
export function prepareQuery<Parameters extends object, Row>(
  buildQuery: (database: Database, parameters: Parameters) => { compile(database: Database): CompiledQuery<Row> },
) {
  let compiledQuery: CompiledQuery<Row> | undefined;

  return async (database: Database, parameters: Parameters): Promise<Row[]> => {
    compiledQuery ??= buildQuery(
      database,
      new Proxy(parameters, { get: (_target, name) => new ParameterReference(String(name)) }),
    ).compile(database);
    const values = compiledQuery.parameters.map((parameter) =>
      parameter instanceof ParameterReference ? parameters[parameter.name as keyof Parameters] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters: values });
    return rows;
  };
}
