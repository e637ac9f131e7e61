from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(session_factory):
    """Yield a list that receives the SQL and the parameters of each statement in the block."""
    engine = session_factory.kw["bind"].sync_engine
    statements = []

    def record_statement(connection, cursor, sql, parameters, *arguments):
        statements.append((sql, parameters))

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
