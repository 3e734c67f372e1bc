import type { TransferErrorCode, TransferResult } from './types';

export function createSuccess<Value>(data: Value): TransferResult<Value> {
  return { success: true, data };
}

export function createFailure(code: TransferErrorCode): TransferResult<never> {
  return { success: false, error: { code } };
}
