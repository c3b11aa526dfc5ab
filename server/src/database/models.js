import { DataTypes } from 'sequelize';

const MODEL_OPTIONS = { underscored: true, timestamps: false };

export function defineModels(sequelize) {
  const UsageRow = sequelize.define(
    'UsageRow',
    {
      installId: { type: DataTypes.UUID, primaryKey: true },
      day: { type: DataTypes.DATEONLY, primaryKey: true },
      count: { type: DataTypes.INTEGER, allowNull: false },
    },
    { ...MODEL_OPTIONS, tableName: 'usage_rows' },
  );
  const DeletionRequest = sequelize.define(
    'DeletionRequest',
    {
      installId: { type: DataTypes.UUID, primaryKey: true },
      requestedAt: { type: DataTypes.DATE, allowNull: false },
      status: { type: DataTypes.ENUM('pending', 'done'), allowNull: false },
    },
    { ...MODEL_OPTIONS, tableName: 'deletion_requests' },
  );
  return { UsageRow, DeletionRequest };
}
