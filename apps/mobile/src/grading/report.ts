import { gradingApi, type Report } from '@horti/core';
import { type Read, useRead } from '../platform/index.ts';

export function useReport(id: string): Read<Report> {
  return useRead(gradingApi.getReport, { params: { id } }, { isFixed: true });
}
