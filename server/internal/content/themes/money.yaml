titles:
  en: Money and business
  es: Dinero y negocios
picture: money-bag
hue: success
level: B2
position: 50
entries:
  - key: money
    level: A1
    picture: money-bag
    en:
      term: money
      example: I don't have much money.
      definition: coins and bills used to buy things
    es:
      term: el dinero
      example: No tengo mucho dinero.
      definition: monedas y billetes para comprar cosas
    translations: { fr: l'argent, de: das Geld, it: i soldi, pt: o dinheiro }
  - key: bank
    level: A1
    picture: bank
    en:
      term: bank
      example: The bank closes at two.
      definition: a business that keeps and lends money
    es:
      term: el banco
      example: El banco cierra a las dos.
      definition: empresa que guarda y presta dinero
    translations: { fr: la banque, de: die Bank, it: la banca, pt: o banco }
  - key: pay
    level: A1
    en:
      term: to pay
      example: Where can I pay?
      definition: to give money for something
    es:
      term: pagar
      example: ¿Dónde puedo pagar?
      definition: dar dinero por algo
    translations: { fr: payer, de: bezahlen, it: pagare, pt: pagar }
  - key: cash
    level: A2
    picture: dollar-banknote
    en:
      term: cash
      example: Can I pay in cash?
      definition: money in coins and bills
    es:
      term: el efectivo
      example: ¿Puedo pagar en efectivo?
      definition: dinero en monedas y billetes
    translations: { fr: les espèces, de: das Bargeld, it: i contanti, pt: o dinheiro vivo }
  - key: credit_card
    level: A2
    picture: credit-card
    en:
      term: credit card
      example: I lost my credit card.
      definition: a piece of plastic for buying now and paying later
    es:
      term: la tarjeta de crédito
      example: He perdido mi tarjeta de crédito.
      definition: medio que da el banco para comprar ahora y pagar después
    translations: { fr: la carte de crédit, de: die Kreditkarte, it: la carta di credito, pt: o cartão de crédito }
  - key: spend
    level: A2
    en:
      term: to spend
      example: I don't want to spend too much.
      definition: to use money to buy things
    es:
      term: gastar
      example: No quiero gastar demasiado.
      definition: usar el dinero para comprar cosas
    translations: { fr: dépenser, de: ausgeben, it: spendere, pt: gastar }
  - key: coin
    level: A2
    picture: coin
    en:
      term: coin
      example: I need a coin for the machine.
      definition: a round piece of metal money
    es:
      term: la moneda
      example: Necesito una moneda para la máquina.
      definition: pieza redonda de metal que sirve para pagar
    translations: { fr: la pièce, de: die Münze, it: la moneta, pt: a moeda }
  - key: save
    level: B1
    en:
      term: to save (money)
      example: We are trying to save for a trip.
      definition: to keep money for the future
    es:
      term: ahorrar
      example: Intentamos ahorrar para un viaje.
      definition: guardar dinero para el futuro
    translations: { fr: économiser, de: sparen, it: risparmiare, pt: poupar }
  - key: loan
    level: B1
    en:
      term: loan
      example: I asked the bank for a loan.
      definition: money that you borrow and must pay back
    es:
      term: el préstamo
      example: Pedí un préstamo al banco.
      definition: dinero que recibes y tienes que devolver
    translations: { fr: le prêt, de: das Darlehen, it: il prestito, pt: o empréstimo }
  - key: tax
    level: B1
    en:
      term: tax
      example: The government has raised the tax on fuel.
      definition: money that you must pay to the government
    es:
      term: el impuesto
      example: El gobierno ha subido el impuesto sobre la gasolina.
      definition: dinero que hay que pagar al Estado
    translations: { fr: l'impôt, de: die Steuer, it: la tassa, pt: o imposto }
  - key: budget
    level: B1
    en:
      term: budget
      example: We have a limited budget.
      definition: the amount that you plan to spend
    es:
      term: el presupuesto
      example: Tenemos un presupuesto limitado.
      definition: cantidad que se prevé gastar
    translations: { fr: le budget, de: das Budget, it: il budget, pt: o orçamento }
  - key: debt
    level: B1
    en:
      term: debt
      example: She has finally paid off her debt.
      definition: money that you owe
    es:
      term: la deuda
      example: Por fin ha pagado su deuda.
      definition: dinero que debes
    translations: { fr: la dette, de: die Schulden, it: il debito, pt: a dívida }
  - key: mortgage
    level: B2
    en:
      term: mortgage
      example: We signed a thirty-year mortgage.
      definition: a long-term loan for buying a home
    es:
      term: la hipoteca
      example: Firmamos una hipoteca a treinta años.
      definition: préstamo a largo plazo para comprar una vivienda
    translations: { fr: le prêt immobilier, de: die Hypothek, it: il mutuo, pt: a hipoteca }
  - key: invest
    level: B2
    en:
      term: to invest
      example: It's a good time to invest in solar power.
      definition: to put money into something to earn more
    es:
      term: invertir
      example: Es buen momento para invertir en energía solar.
      definition: poner dinero en algo para ganar más
    translations: { fr: investir, de: investieren, it: investire, pt: investir }
  - key: profit
    level: B2
    en:
      term: profit
      example: The business made a small profit.
      definition: the money left after costs are paid
    es:
      term: el beneficio
      example: El negocio obtuvo un pequeño beneficio.
      definition: dinero que queda después de pagar los gastos
    translations: { fr: le bénéfice, de: der Gewinn, it: il profitto, pt: o lucro }
  - key: income
    level: B2
    en:
      term: income
      example: My income varies from month to month.
      definition: the money that you regularly receive
    es:
      term: los ingresos
      example: Mis ingresos varían de un mes a otro.
      definition: dinero que se recibe con regularidad
    translations: { fr: les revenus, de: das Einkommen, it: il reddito, pt: a renda }
  - key: invoice
    level: B2
    picture: receipt
    en:
      term: invoice
      example: Send the invoice before Friday.
      definition: a document that lists what was sold and what is owed
    es:
      term: la factura
      example: Envíe la factura antes del viernes.
      definition: documento que detalla lo vendido y su importe
    translations: { fr: la facture, de: die Rechnung, it: la fattura, pt: a fatura }
  - key: supplier
    level: B2
    en:
      term: supplier
      example: We need a more reliable supplier.
      definition: a company that provides goods to another
    es:
      term: el proveedor
      example: Necesitamos un proveedor más fiable.
      definition: empresa que abastece a otra
    translations: { fr: le fournisseur, de: der Lieferant, it: il fornitore, pt: o fornecedor }
  - key: bankruptcy
    level: C1
    en:
      term: bankruptcy
      example: The airline is on the verge of bankruptcy.
      definition: the legal state of being unable to pay debts
    es:
      term: la quiebra
      example: La aerolínea está al borde de la quiebra.
      definition: situación de una empresa que no puede pagar sus deudas
    translations: { fr: la faillite, de: der Konkurs, it: il fallimento, pt: a falência }
  - key: shareholder
    level: C1
    en:
      term: shareholder
      example: The largest shareholder opposed the sale.
      definition: a person who owns part of a company
    es:
      term: el accionista
      example: El principal accionista se opuso a la venta.
      definition: persona que posee una parte de una empresa
    translations: { fr: l'actionnaire, de: der Aktionär, it: l'azionista, pt: o acionista }
  - key: profitable
    level: C1
    en:
      term: profitable
      example: The route is no longer profitable.
      definition: earning more than it costs
    es:
      term: rentable
      example: La ruta ha dejado de ser rentable.
      definition: que produce más de lo que cuesta
    translations: { fr: rentable, de: rentabel, it: redditizio, pt: rentável }
  - key: merger
    level: C1
    en:
      term: merger
      example: The authorities approved the merger.
      definition: the joining of two companies into one
    es:
      term: la fusión
      example: Las autoridades aprobaron la fusión.
      definition: unión de dos empresas en una sola
    translations: { fr: la fusion, de: die Fusion, it: la fusione, pt: a fusão }
  - key: subsidy
    level: C1
    en:
      term: subsidy
      example: The farm depends on a public subsidy.
      definition: public money given to support an activity
    es:
      term: la subvención
      example: La granja depende de una subvención pública.
      definition: dinero público que se concede para apoyar una actividad
    translations: { fr: la subvention, de: die Subvention, it: la sovvenzione, pt: o subsídio }
  - key: squander
    level: C1
    picture: money-with-wings
    en:
      term: to squander
      example: We can't afford to squander our reserves.
      definition: to waste money or resources carelessly
    es:
      term: derrochar
      example: No podemos permitirnos derrochar las reservas.
      definition: malgastar dinero o recursos
    translations: { fr: gaspiller, de: verschwenden, it: sperperare, pt: esbanjar }
  - key: bribe
    level: C1
    en:
      term: bribe
      example: The inspector refused the bribe.
      definition: money offered to make someone act dishonestly
    es:
      term: el soborno
      example: El inspector rechazó el soborno.
      definition: dinero que se ofrece para obtener un favor ilícito
    translations: { fr: le pot-de-vin, de: das Bestechungsgeld, it: la tangente, pt: o suborno }
  - key: embezzlement
    level: C2
    en:
      term: embezzlement
      example: The treasurer was convicted of embezzlement.
      definition: the theft of funds entrusted to you
    es:
      term: la malversación
      example: El tesorero fue condenado por malversación.
      definition: uso ilícito de los fondos que alguien tiene a su cargo
    translations: { fr: le détournement de fonds, de: die Veruntreuung, it: l'appropriazione indebita, pt: o desvio de verbas }
  - key: accrue
    level: C2
    en:
      term: to accrue
      example: The deposit starts to accrue interest on the first day.
      definition: to build up over time as an amount due
    es:
      term: devengar
      example: El depósito empieza a devengar intereses el primer día.
      definition: generar con el tiempo el derecho a cobrar una cantidad
    translations: { fr: produire des intérêts, de: auflaufen, it: maturare, pt: render }
  - key: onerous
    level: C2
    en:
      term: onerous
      example: The agreement proved too onerous for small firms.
      definition: imposing a heavy burden or cost
    es:
      term: gravoso
      example: El acuerdo resultó demasiado gravoso para las pymes.
      definition: que supone una carga o un gasto excesivos
    translations: { fr: onéreux, de: belastend, it: oneroso, pt: oneroso }
  - key: usury
    level: C2
    en:
      term: usury
      example: Such interest rates border on usury.
      definition: lending money at unfairly high interest
    es:
      term: la usura
      example: Esos intereses rozan la usura.
      definition: cobro de intereses abusivos por un préstamo
    translations: { fr: l'usure, de: der Wucher, it: l'usura, pt: a usura }
  - key: penury
    level: C2
    en:
      term: penury
      example: The painter spent his last years in penury.
      definition: a severe lack of the necessities of life
    es:
      term: la penuria
      example: El pintor pasó sus últimos años en la penuria.
      definition: escasez de lo más necesario para vivir
    translations: { fr: la misère, de: die Not, it: la miseria, pt: a penúria }
