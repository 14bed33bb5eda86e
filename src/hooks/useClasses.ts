import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RouteResponse } from '../../contract/api';
import type { ClassChanges, ClassSummary, RosterMember } from '../../contract/classes';
import type { Created, Page, Person } from '../../contract/common';
import * as classesApi from '../api/classes';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useClasses(): PagedList<ClassSummary> {
  return usePagedList(['classes'], classesApi.fetchClasses);
}

export function useClassSummary(classId: string): UseQueryResult<ClassSummary> {
  return useQuery({
    queryKey: ['classes', classId],
    queryFn: () => classesApi.fetchClass(classId),
  });
}

export function useCreateClass(): Write<string, Created> {
  return useWrite(classesApi.createClass, ['account', 'classes', 'school']);
}

export function useUpdateClass(classId: string): Write<ClassChanges> {
  return useWrite(
    (changes) => classesApi.updateClass(classId, changes),
    ['account', 'classes', 'homework'],
    'Class saved',
  );
}

export function useChangeClassCode(): Write<string> {
  return useWrite(classesApi.changeClassCode, ['classes'], 'Class code changed');
}

export function useRequestToJoin(): Write<string, RouteResponse<'POST /classes/join'>> {
  return useWrite(classesApi.requestToJoin, ['account']);
}

export function useCancelJoinRequest(): Write<string> {
  return useWrite(classesApi.cancelJoinRequest, ['account']);
}

export function useClassmates(classId: string): UseQueryResult<Page<Person>> {
  return useQuery({
    queryKey: ['roster', classId, 'classmates'],
    queryFn: () => classesApi.fetchClassmates(classId),
  });
}

export function useMembers(classId: string): UseQueryResult<Page<RosterMember>> {
  return useQuery({
    queryKey: ['roster', classId, 'members'],
    queryFn: () => classesApi.fetchMembers(classId),
  });
}

export function useDecideMembers(classId: string): Write<classesApi.MemberDecision> {
  return useWrite(
    (decision) => classesApi.decideMembers(classId, decision),
    ['roster', 'account', 'classes', 'school'],
  );
}

export function useRemoveMember(classId: string): Write<string> {
  return useWrite(
    (userId) => classesApi.removeMember(classId, userId),
    ['roster', 'classes'],
    'Removed from the class',
  );
}
