import { defineCalculation } from '../calculation.js';
import { defineMatchList } from '../concept-templates.js';
import { tex, type SampleTopic } from '../template.js';

export const optics: SampleTopic = {
  chapter: 'Optics',
  name: 'Lenses and interference',
  templates: [
    defineCalculation('simple', (pick) => {
      const [f, u] = [pick(10, 15, 20), pick(25, 30, 40, 60)];
      return {
        text: `An object is on the axis of a thin convex lens of focal length ${f} cm, ${u} cm from it. How far from the lens is the image?`,
        answer: (u * f) / (u - f),
        unit: 'cm',
        distractors: [(u * f) / (u + f), u - f, u + f],
        explanation: tex`With $u=-${u}$ cm, the lens formula gives $\frac1v=\frac1f+\frac1u=\frac1{${f}}-\frac1{${u}}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [wavelength, gap, screen] = [pick(400, 500, 600), pick(0.2, 0.5), pick(1, 1.5, 2)];
      const width = (wavelength * screen) / (gap * 1000);
      return {
        text: `In Young’s experiment, light of wavelength ${wavelength} nm falls on slits ${gap} mm apart, ${screen} m from the screen. How far is the third dark fringe from the central maximum?`,
        answer: 2.5 * width,
        unit: 'mm',
        distractors: [3 * width, 3.5 * width, width],
        explanation: tex`The fringe width is $\beta=\frac{\lambda D}{d}=${width}$ mm. Dark fringes lie at $\left(n-\frac12\right)\beta$, so the third is at $2.5\beta$.`,
      };
    }),
    defineCalculation('difficult', (pick) => {
      const [f, index] = [pick(10, 12, 18, 20, 24), pick(1.2, 1.25, 1.4)];
      return {
        text: `A thin convex lens of refractive index 1.5 has a focal length of ${f} cm in air. Find its focal length in a liquid of refractive index ${index}.`,
        answer: (f * 0.5 * index) / (1.5 - index),
        unit: 'cm',
        distractors: [f * index, (f * 0.5) / (1.5 - index), f],
        explanation: tex`By the lens maker’s formula, $\frac1f\propto\frac{\mu_{\text{lens}}}{\mu_{\text{medium}}}-1$. So $f=${f}\times\frac{1.5-1}{1.5/${index}-1}$.`,
      };
    }),
    defineCalculation('intermediate', (pick) => {
      const [intensity, angle] = [pick(32, 48, 64, 80), pick(30, 45, 60)];
      const fraction = { 30: 0.75, 45: 0.5, 60: 0.25 }[angle];
      return {
        text: `Unpolarised light of intensity ${intensity} W/m² passes through two ideal polaroids whose axes are at ${angle}°. Find the transmitted intensity.`,
        answer: (intensity * fraction) / 2,
        unit: 'W/m²',
        distractors: [intensity * fraction, intensity / 2, (intensity * fraction) / 4],
        explanation: tex`The first polaroid passes half. By Malus’s law the second passes $\cos^2${angle}^\circ=${fraction}$ of that.`,
      };
    }),
    defineCalculation('simple', (pick) => {
      const [f, m] = [pick(12, 18, 24, 30), pick(2, 3)];
      return {
        text: `A concave mirror of focal length ${f} cm forms a real image ${m} times the size of the object. How far is the object from the mirror?`,
        answer: (f * (m + 1)) / m,
        unit: 'cm',
        distractors: [(f * (m - 1)) / m, f * (m + 1), f * m],
        explanation: tex`In magnitudes, $v=${m}u$ and $\frac1u+\frac1{${m}u}=\frac1{${f}}$.`,
      };
    }),
    defineMatchList('simple', ['observation', 'cause'], {
      'Light guided by an optical fibre': 'Total internal reflection',
      'Blue sky': 'Scattering',
      'Colours of a soap film': 'Thin-film interference',
      'Spectrum from a prism': 'Dispersion',
      'Glare cut by Polaroid glasses': 'Polarisation',
    }),
  ],
};
