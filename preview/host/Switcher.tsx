import {previewText} from '../messages';

type TextKey = Parameters<typeof previewText>[0];
type Named<
  Role extends string,
  Key = TextKey,
> = Key extends `${Role}.${infer Name}` ? Name : never;

interface SwitcherProps<Choice> {
  name: Named<'control'>;
  choices: Choice[];
  chosen: Choice;
  onChoose: (choice: Choice) => void;
}

export const Switcher = <Choice extends Named<'choice'>>({
  name,
  choices,
  chosen,
  onChoose,
}: SwitcherProps<Choice>) => (
  <fieldset>
    <legend>{previewText(`control.${name}`)}</legend>
    {choices.map(choice => (
      <label key={choice}>
        <input
          type="radio"
          name={name}
          checked={choice === chosen}
          onChange={() => onChoose(choice)}
        />
        {previewText(`choice.${choice}`)}
      </label>
    ))}
  </fieldset>
);
