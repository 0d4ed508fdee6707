import {useState} from 'react';
import {object} from 'yup';
import {NumberField, TextField} from '../../components/forms/FormFields';
import {FormPage} from '../../components/forms/FormPage';
import {GATE_SIDE, SQUEEZE} from '../../core/input/rules';
import {LIMITS} from '../../core/limits';
import {formatOfGate} from '../../core/optics/format';
import {squeezeInForce} from '../../core/optics/lenses';
import {findCamera} from '../../data/cameras/catalogue';
import {textSchema, useNumberReader} from '../../helpers/typing';
import type {ScreenProps} from '../../typings/screens';
import {text} from './messages';
import {useFormatChoice} from './useFormatChoice';

export const CustomGate = (target: ScreenProps['CustomGate']) => {
  const numbers = useNumberReader();
  const {rig, choose} = useFormatChoice(target);
  const [initialValues] = useState(() =>
    rig && !findCamera(rig.cameraId)
      ? {
          width: numbers.toText(rig.sensorWmm, GATE_SIDE),
          height: numbers.toText(rig.sensorHmm, GATE_SIDE),
          squeeze: numbers.toText(squeezeInForce(rig), SQUEEZE),
          name: rig.cameraName,
        }
      : {width: '', height: '', squeeze: '1', name: ''},
  );
  return (
    <FormPage
      title={text('row.custom')}
      initialValues={initialValues}
      schema={object({
        width: numbers.schema(GATE_SIDE),
        height: numbers.schema(GATE_SIDE),
        squeeze: numbers.schema(SQUEEZE),
        name: textSchema(LIMITS.nameLength, {optional: true}),
      })}
      onSave={({width, height, squeeze, name}) => {
        const gate = {
          sensorWmm: numbers.valueOf(width, GATE_SIDE),
          sensorHmm: numbers.valueOf(height, GATE_SIDE),
        };
        choose(
          formatOfGate(gate, name.trim() || text('row.custom')),
          numbers.valueOf(squeeze, SQUEEZE),
        );
        // Choosing closes the whole picker, not only this page.
        return false;
      }}>
      <NumberField
        name="width"
        label={text('gate.width')}
        hint={text('gate.hint')}
        rule={GATE_SIDE}
      />
      <NumberField name="height" label={text('gate.height')} rule={GATE_SIDE} />
      <NumberField
        name="squeeze"
        label={text('gate.squeeze')}
        hint={text('gate.squeezeHint')}
        rule={SQUEEZE}
      />
      <TextField name="name" label={text('gate.name')} />
    </FormPage>
  );
};
