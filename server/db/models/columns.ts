import {
  DataTypes,
  type DataType,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
} from 'sequelize';

/** A model instance. `Required` lists the attributes that have no default in the schema. */
export type Instance<Row extends object, Required extends keyof Row> = Row &
  Model<Row, Pick<Row, Required> & Partial<Row>>;

export type Table<Row extends object, Required extends keyof Row = keyof Row> = ModelStatic<
  Instance<Row, Required>
>;

// These are functions because Sequelize mutates attribute definitions.
export function createIdColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

export function createSerialColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true };
}

export function createKeyColumn(type: DataType = DataTypes.UUID): ModelAttributeColumnOptions {
  return { type, primaryKey: true };
}
