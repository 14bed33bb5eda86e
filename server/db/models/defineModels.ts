import type { Sequelize } from 'sequelize';

import { defineAccountModels, type AccountModels } from './accounts';
import { defineClassModels, type ClassModels } from './classes';
import { defineContentModels, type ContentModels } from './content';
import { defineModerationModels, type ModerationModels } from './moderation';
import { definePointModels, type PointModels } from './points';
import { defineSchoolModels, type SchoolModels } from './schools';

/** Models map the columns that code reads and writes. Constraints live in the migrations. */
export type Models = AccountModels &
  SchoolModels &
  ClassModels &
  ContentModels &
  PointModels &
  ModerationModels;

export function defineModels(sequelize: Sequelize): Models {
  return {
    ...defineAccountModels(sequelize),
    ...defineSchoolModels(sequelize),
    ...defineClassModels(sequelize),
    ...defineContentModels(sequelize),
    ...definePointModels(sequelize),
    ...defineModerationModels(sequelize),
  };
}
