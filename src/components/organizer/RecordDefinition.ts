import type { DefaultValues, FieldValues, Resolver } from 'react-hook-form';
import type { RecordEndpoint } from '../../services/api/records';
import type { EditableRecordKind } from './recordKinds';

/** How one kind of record maps to its form's values and back to a request body. */
export interface RecordDefinition<Read, Values extends FieldValues, Body> {
  kind: EditableRecordKind;
  endpoint: RecordEndpoint<Read, Body>;
  resolver: Resolver<Values>;
  /** `record` is undefined in a form that creates one. */
  buildValues: (record: Read | undefined) => Values & DefaultValues<Values>;
  buildBody: (values: Values) => Body;
  /** `message` says what goes with the record. */
  describeDeletion: (record: Read) => { name: string; message: string };
}
