from contextlib import contextmanager
from contextvars import ContextVar

from sqlalchemy import event

# False in tasks that started before the block, such as the listener's resynchronization.
is_recording = ContextVar("is_recording", default=False)


@contextmanager
def record_statements(session_factory):
    """Yield a list that receives the SQL and the parameters of each statement in the block."""
    engine = session_factory.kw["bind"].sync_engine
    statements = []

    def record_statement(connection, cursor, sql, parameters, *arguments):
        if is_recording.get():
            statements.append((sql, parameters))

    token = is_recording.set(True)
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
        is_recording.reset(token)
