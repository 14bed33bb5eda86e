import type { GoalInput } from '../../../contract/display';
import type { UnitOfWork } from '../../unitOfWork';
import type { Caller } from '../accounts/caller';
import { requireClassAccess } from '../classes/classAccess';
import { loadCalendar } from '../schools/calendar';

/** Sets the class's goal for the current term, or removes it when `goal` is null. */
export async function setClassGoal(
  work: UnitOfWork,
  teacher: Caller,
  classId: string,
  goal: GoalInput | null,
): Promise<void> {
  const { models, transaction } = work;
  const access = await requireClassAccess(work, teacher, classId, 'teacher');
  const key = { classId, termId: (await loadCalendar(work, access, work.now)).currentTerm.id };

  if (goal) await models.ClassGoal.upsert({ ...key, ...goal }, { transaction });
  else await models.ClassGoal.destroy({ where: key, transaction });
  work.changedClasses.scores.add(classId);
}
