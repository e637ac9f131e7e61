export const pick = jest.fn();
export const saveDocuments = jest.fn();
export const types = { pdf: 'application/pdf', allFiles: '*/*' };
export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export function isErrorWithCode(error) {
  return 'code' in error;
}
