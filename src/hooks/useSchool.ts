import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Page } from '../../contract/common';
import type {
  NewSchool,
  SchoolChanges,
  SchoolOverview,
  TermDetails,
  TermInput,
} from '../../contract/schools';
import type { Appointment, StaffMember } from '../../contract/staff';
import * as schoolApi from '../api/school';
import { useWrite, type Write } from './useWrite';

export function useCreateSchool(): Write<NewSchool> {
  return useWrite(schoolApi.createSchool, ['account']);
}

export function useSchoolOverview(): UseQueryResult<SchoolOverview> {
  return useQuery({ queryKey: ['school', 'overview'], queryFn: schoolApi.fetchSchoolOverview });
}

export function useUpdateSchool(): Write<SchoolChanges> {
  return useWrite(schoolApi.updateSchool, ['account'], 'School details saved');
}

export function useTimeZones(): UseQueryResult<Page<string>> {
  return useQuery({ queryKey: ['school', 'time-zones'], queryFn: schoolApi.fetchTimeZones });
}

export function useTerms(): UseQueryResult<Page<TermDetails>> {
  return useQuery({ queryKey: ['school', 'terms'], queryFn: schoolApi.fetchTerms });
}

export function useSaveTerm(): Write<TermInput & { id?: string }> {
  return useWrite(schoolApi.saveTerm, ['school', 'account'], 'Term saved');
}

export function useDeleteTerm(): Write<string> {
  return useWrite(schoolApi.deleteTerm, ['school', 'account'], 'Term deleted');
}

export function useStaff(): UseQueryResult<Page<StaffMember>> {
  return useQuery({ queryKey: ['school', 'staff'], queryFn: schoolApi.fetchStaff });
}

export function useAppointStaff(): Write<Appointment> {
  return useWrite(schoolApi.appointStaff, ['school', 'classes', 'account'], 'Role saved');
}

export function useResetAgeCheck(): Write<string> {
  return useWrite(schoolApi.resetAgeCheck, [], 'They can enter their birth year again');
}

export function useDeleteAccountByEmail(): Write<string> {
  return useWrite(schoolApi.deleteAccountByEmail, ['school', 'classes'], 'Account deleted');
}
