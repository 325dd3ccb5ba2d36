import type { TextDocument } from './DocumentScreen';

export const SAFETY_NOTICE: TextDocument = {
  title: 'Safety notice',
  sections: [
    {
      heading: 'Talk to a doctor first',
      paragraphs: [
        'Ask your doctor before you start if you are pregnant, have recently given birth or had surgery, are injured, or have osteoporosis or another medical condition.',
        'If you are not sure whether this applies to you, ask anyway.',
      ],
    },
    {
      heading: 'Go at your own pace',
      paragraphs: [
        'Working muscles may feel warm and tired, but an exercise should not hurt. Keep breathing, make the movement smaller, or skip it. If a symptom does not ease with rest, get medical help.',
        '“Go easy on my…” in Settings leaves out exercises that load the parts you choose. It does not make a workout safe for a medical condition.',
      ],
    },
    {
      heading: 'Before you lie down',
      paragraphs: [
        'Put your mat on a level floor, with room to stretch your arms and legs. Afterwards, roll onto your side and get up slowly.',
      ],
    },
    {
      heading: 'What Matwell can and cannot do',
      paragraphs: [
        'Matwell gives general exercise guidance, not medical advice. It cannot see you or correct your form, and no certified instructor has reviewed the programme.',
        'Pilates strengthens muscles, including the deep belly muscles. It does not burn fat from one spot, and we promise no change in size, weight or pain. Your goal date is an estimate from your schedule, not a promise.',
      ],
    },
  ],
};
