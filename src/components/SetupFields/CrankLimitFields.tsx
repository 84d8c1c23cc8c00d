import { Fragment } from 'react';
import { Text, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Shared, Type } from '../../constants/Theme';
import type { LimitsForm, SheetForm } from '../../core/forms/sheetForm';
import type { SetupFormState } from '../../hooks/useSetupForm';
import { Field } from '../Field';
import { IconAction } from '../IconAction';
import { LengthField } from '../LengthField';
import { PillButton } from '../PillButton';
import { sheetChanger } from './bind';

export function CrankLimitFields(state: SetupFormState) {
  const { errors } = state;
  const { unit, sheet } = state.form;
  const changeSheet = sheetChanger(state);
  const changeOverride = (at: number, changes: Partial<SheetForm['overrides'][number]>) =>
    changeSheet({
      overrides: sheet.overrides.map((override, other) => (other === at ? { ...override, ...changes } : override)),
    });

  const limitFields = (group: string, limits: LimitsForm, onChange: (limits: LimitsForm) => void) =>
    (['v', 'h'] as const).map((plane) => (
      <View key={plane} style={Shared.fields}>
        {(['Plus', 'Minus'] as const).map((side) => (
          <LengthField
            key={side}
            grows
            label={`${plane.toUpperCase()} ${side.toLowerCase()}`}
            unit={unit}
            value={limits[`${plane}${side}`]}
            error={errors[`${group}.${plane}${side}`]}
            onChangeText={(text) => onChange({ ...limits, [plane + side]: text })}
          />
        ))}
      </View>
    ));

  return (
    <>
      <Text style={Type.detail}>
        The engine maker’s limits, vertical (V) and horizontal (H). Plus is the webs opening.
      </Text>
      {limitFields('limits', sheet.limits, (limits) => changeSheet({ limits }))}
      <LengthField
        label="Check allowance"
        unit={unit}
        value={sheet.allowance}
        error={errors.allowance}
        onChangeText={(allowance) => changeSheet({ allowance })}
      />
      {sheet.overrides.map((override, at) => (
        <Fragment key={at}>
          <Divider />
          <View style={Shared.row}>
            <Field
              grows
              label="Own limits for crank"
              inputMode="numeric"
              value={override.crank}
              error={errors[`override${at}.crank`]}
              onChangeText={(crank) => changeOverride(at, { crank })}
            />
            <IconAction
              icon="close"
              label="Remove these limits"
              onPress={() => changeSheet({ overrides: sheet.overrides.filter((other) => other !== override) })}
            />
          </View>
          {limitFields(`override${at}`, override.limits, (limits) => changeOverride(at, { limits }))}
        </Fragment>
      ))}
      <PillButton
        mode="text"
        icon="plus"
        label="Add per-crank limits"
        onPress={() => changeSheet({ overrides: [...sheet.overrides, { crank: '', limits: sheet.limits }] })}
      />
    </>
  );
}
