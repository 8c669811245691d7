export const READING_PHRASES = `
cocho vazio
cocho do lote engorda 1 vazio
cocho do pasto 4 nota 2
leitura de cocho lote recria nota 3
leitura de cocho
leitura do bebedouro do pasto 2
registrar leitura de cocho escore 1
nota 0 no cocho do piquete 7
lote engorda nota 2
cocho 3 no lote recria
cocho do lote 2, 1
cocho zero
o cocho da manga 2 tá pela metade
tem pouco sal no cocho do pasto 9
acabou o sal do pasto 5
só tem resto no cocho
lote 3 sem ração
pasto 6 cocho cheio
sobrou metade do trato no lote 4
comeram tudo no cocho do curral 2
cocho molhado no pasto 1
bota nota 4 pro cocho do lote 8
bebedouro sujo
bebedouro do pasto 3 vazando
a aguada da invernada 2 secou
açude baixo no potreiro 5
água limpa no piquete 1
pasto 8 sem água
tá faltando água pro lote recria
vazamento no bebedouro da manga 4
anota aí bebedouro seco pasto 10
a água do tanque tá verde de lodo
nível da represa baixo
bebedouro ok
boia do bebedouro quebrada
passei no pasto 2 e o bebedouro tá sujo
o 12 tá mancando
brinco 45 doente
vaca 210 com bicheira no umbigo
boi 77 machucado na pata traseira
a novilha 9 tá muito magra
88 com carrapato
sumiu o bezerro 31
não achei o 64 no pasto 3
tem um boi mancando no pasto 7
animal 19 tá bem
registrar que o brinco 50 está doente
gado do lote 2 com mosca
lote recria com carrapato
leitura do animal 23
bezerro com diarreia
o 36 atolado no brejo
cerca quebrada
cerca do pasto 4 caída
arame arrebentado na divisa do piquete 2
caiu uma árvore na cerca da invernada 3
porteira do pasto 1 quebrou
porteira aberta no pasto 6
o cocho do lote 5 tá rachado
telhado do galpão danificado
cerca ok no pasto 12
o boi derrubou a cerca do pasto 2
cerca caída perto da estrada precisa arrumar
bomba não funciona
vistoria da cerca do pasto 5 tudo certo
registra cerca rompida no potreiro 8
marca o 14 como doente
curral quebrado
rapaz o bebedouro lá do fundo tá seco
a vaca 6 tá doente precisa de veterinário
a chuva derrubou a ponte do pasto 3
o raio queimou a bomba do poço
o trator quebrou a porteira
a enxurrada arrebentou a cerca
um galho caiu no cocho do lote 4
a vaca 71 tá com o olho ferido
o boi 140 anda com a barbela cheia de berne
o 28 levou um corte no pescoço
a 93 voltou do pasto mancando
o 47 tá machucado na perna direita
a 160 tá manca da mão esquerda
o 305 tá doente desde cedinho coitado
`;
