import {useFormikContext} from 'formik';
import {ActionButton} from '../../components/ActionButton';
import {FieldPair} from '../../components/forms/FieldPair';
import {NumberField, TextField} from '../../components/forms/FormFields';
import {FOCAL_LENGTH, SQUEEZE} from '../../core/input/rules';
import {loggedLensName} from '../../core/log/slate';
import {useActiveSetup} from '../../helpers/activeSetup';
import {useNumberReader} from '../../helpers/typing';
import {text} from './messages';
import type {TypedSlate} from './slateForm';

interface CameraFieldsProps {
  focus?: string;
}

/** Shows only while the form differs from the active rig. */
const BackToRig = () => {
  const setup = useActiveSetup();
  const numbers = useNumberReader();
  const {values, setValues} = useFormikContext<TypedSlate>();
  if (!setup) {
    return null;
  }
  const cameraLabel = setup.rig.cameraName;
  const focalMm = numbers.toText(setup.focalMm, FOCAL_LENGTH);
  const squeeze = numbers.toText(setup.squeeze, SQUEEZE);
  const same =
    values.cameraLabel === cameraLabel &&
    values.focalMm === focalMm &&
    values.squeeze === squeeze;
  return same ? null : (
    <ActionButton
      title={text('action.useRig', {
        camera: cameraLabel,
        lens: loggedLensName(setup),
      })}
      onPress={() => setValues({...values, cameraLabel, focalMm, squeeze})}
    />
  );
};

export const CameraFields = ({focus}: CameraFieldsProps) => (
  <>
    <TextField
      name="roll"
      label={text('field.roll')}
      autoCapitalize="characters"
      autoCorrect={false}
      autoFocus={focus === 'roll'}
    />
    <TextField
      name="cameraLabel"
      label={text('field.camera')}
      autoCorrect={false}
      autoFocus={focus === 'camera'}
    />

    <FieldPair>
      <NumberField
        name="focalMm"
        label={text('field.focal')}
        rule={FOCAL_LENGTH}
        autoFocus={focus === 'lens'}
      />
      <NumberField
        name="squeeze"
        label={text('field.squeeze')}
        hint={text('hint.squeeze')}
        rule={SQUEEZE}
      />
    </FieldPair>
    <BackToRig />
  </>
);
