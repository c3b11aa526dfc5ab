import { DataTypes } from 'sequelize';

export const name = '001-create-tables';

export async function up({ context: queryInterface }) {
  await queryInterface.createTable('usage_rows', {
    install_id: { type: DataTypes.UUID, primaryKey: true },
    day: { type: DataTypes.DATEONLY, primaryKey: true },
    count: { type: DataTypes.INTEGER, allowNull: false },
  });
  await queryInterface.createTable('deletion_requests', {
    install_id: { type: DataTypes.UUID, primaryKey: true },
    requested_at: { type: DataTypes.DATE, allowNull: false },
    status: { type: DataTypes.ENUM('pending', 'done'), allowNull: false },
  });
}
