import type { TextDocument } from './DocumentScreen';

export const CREDITS: TextDocument = {
  title: 'Credits',
  sections: [
    {
      heading: 'The programme',
      paragraphs: [
        'The workouts are built from common mat Pilates exercises. No certified instructor has reviewed the programme.',
      ],
    },
    {
      heading: 'The demonstrator',
      paragraphs: [
        'The demonstrator is animated, not a filmed person. Her body mesh, rig and shapes are by the MakeHuman team, released under CC0 1.0.',
      ],
    },
    {
      heading: 'The voices',
      paragraphs: [
        "The coach's voices are synthetic. The female voice was made with the Festival speech synthesis system and its CMU ARCTIC SLT voice.",
        'That voice is © 2003 Carnegie Mellon University, with parts © 1998-2000 Alan W Black and Kevin Lenzo, © 2001-2010 Nagoya Institute of Technology and © 2001-2008 Tokyo Institute of Technology. They do not endorse Matwell.',
        'The male voice was made with RHVoice and its Bdl voice, © Olga Yakovleva, under the GNU Lesser General Public License 2.1 or later.',
      ],
    },
    {
      heading: 'The music',
      paragraphs: [
        'The music was written as notes by a language model. Its instruments are from the Fluid R3 SoundFont, © 2000-2002, 2008 Frank Wen and © 2008 Toby Smithe, under the MIT License.',
      ],
    },
    {
      heading: 'Fonts',
      paragraphs: [
        'Playfair Display is by the Playfair Display Project Authors, and Plus Jakarta Sans by the Plus Jakarta Sans Project Authors. Both are under the SIL Open Font License 1.1.',
      ],
    },
    {
      heading: 'Icons',
      paragraphs: ['The icons are Ionicons, by Ionic, under the MIT License.'],
    },
  ],
};
