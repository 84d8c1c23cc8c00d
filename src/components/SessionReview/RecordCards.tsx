import { Text } from 'react-native';
import { Colors } from '../../constants/Colors';
import { Type } from '../../constants/Theme';
import { formatMoment } from '../../core/dates';
import { sessionFacts } from '../../core/describe/facts';
import { joinDetails } from '../../core/text';
import { useDeleteSession } from '../../hooks/useDeleteSession';
import { useNavigator } from '../../hooks/useNavigator';
import type { ReviewedSession } from '../../services/workflows/OpenSession';
import { Card } from '../Card';
import { FactList } from '../FactList';
import { ListRow } from '../ListRow';
import { PillButton } from '../PillButton';

/** What every kind of session ends with: its details, its machine, its reports and the way to delete it. */
export function RecordCards({ run: { session, reports } }: { run: ReviewedSession }) {
  const navigation = useNavigator();
  const deleteSession = useDeleteSession();
  const { machineId } = session;

  return (
    <>
      <Card
        title="Details"
        accessory={
          <PillButton
            mode="text"
            label="Edit Details"
            onPress={() => navigation.navigate('EditDetails', { session })}
          />
        }
      >
        <FactList facts={sessionFacts(session)} />
        {machineId !== '' && (
          <ListRow
            isInset
            icon="engine-outline"
            iconColor={Colors.brand}
            title="Machine history"
            details={[`Every point and run of ${machineId}`]}
            onPress={() => navigation.navigate('Machine', { machineId }, { pop: true })}
          />
        )}
      </Card>
      <Card title={`Reports: ${reports.length}`}>
        {reports.length === 0 && <Text style={Type.detail}>A report that you save is listed here.</Text>}
        {reports.map(({ id, pdfPath, createdAt, signaturePath, signedBy, sessionCount }) => (
          <ListRow
            key={id}
            isInset
            testID="report-row"
            icon="file-document-outline"
            iconColor={Colors.brand}
            title={formatMoment(createdAt)}
            details={[
              joinDetails(
                signaturePath ? 'Signed' : 'Not signed',
                signedBy,
                sessionCount > 1 && `${sessionCount} sessions`,
              ),
            ]}
            onPress={() => navigation.navigate('SavedReport', { id, pdfPath })}
          />
        ))}
      </Card>
      <PillButton
        isDestructive
        mode="text"
        icon="delete-outline"
        label="Delete Session"
        onPress={() => deleteSession(session, navigation.goBack)}
      />
    </>
  );
}
